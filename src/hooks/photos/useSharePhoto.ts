import { useMutation } from '@tanstack/react-query';

import { useServiceContext } from '../../context/ServiceProvider';
import type { Photo } from '../../domain/photos';
import { sharePhoto } from '../../services/photos/sharePhoto';

export function useSharePhoto() {
  const context = useServiceContext();
  return useMutation({ mutationFn: (photo: Photo) => sharePhoto(context, photo) });
}
