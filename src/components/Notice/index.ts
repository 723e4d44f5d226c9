export { Notice, type NoticeVariant, type NoticeProps } from './Notice';
