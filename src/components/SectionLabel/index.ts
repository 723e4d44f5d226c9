export { SectionLabel, type SectionLabelProps } from './SectionLabel';
