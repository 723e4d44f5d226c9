export { useSnackbarInset, type SnackbarContent } from './Snackbar';
export { SnackbarProvider, useSnackbar, type SnackbarController } from './SnackbarProvider';
