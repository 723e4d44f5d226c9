import { addAttachments } from '../services/attachments/addAttachments';
import { deleteAttachment, renameAttachment } from '../services/attachments/editAttachment';
import { openPdfAttachment } from '../services/attachments/openPdfAttachment';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useServiceMutation } from './useServiceMutation';

export function useAddAttachments() {
  return useDatabaseMutation(addAttachments);
}

export function useRenameAttachment() {
  return useDatabaseMutation(renameAttachment);
}

export function useDeleteAttachment() {
  return useDatabaseMutation(deleteAttachment);
}

export function useOpenPdfAttachment() {
  return useServiceMutation(openPdfAttachment);
}
