export { AppText, type AppTextProps } from './AppText';
export { useAnnouncement } from './useAnnouncement';
