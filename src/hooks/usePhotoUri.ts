import { skipToken, useQuery } from '@tanstack/react-query';
import type { Card, Contact } from '../domain/contact/types';
import { useCore } from './useCore';

const isContact = (card: Card): card is Contact => 'records' in card;

// Image decoders go by the bytes, not by the type named here.
const dataUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

/** Where an Image finds a card's photo: a thumbnail, unless the full size is asked for. */
export function usePhotoUri(card: Card, fullSize = false): string | undefined {
  const { addressBook } = useCore().services;
  const { photo } = card;
  const stored = photo?.kind === 'stored' ? photo : undefined;
  const { data } = useQuery({
    queryKey: ['photo', stored, fullSize],
    queryFn: !stored
      ? skipToken
      : async () => {
          const thumbnail =
            !fullSize &&
            isContact(card) &&
            (await addressBook.thumbnailUri(card));
          if (thumbnail) return thumbnail;
          const base64 = await addressBook.readPhoto(stored.recordId);
          return base64 ? dataUri(base64) : null;
        },
    staleTime: Infinity,
    gcTime: 30_000,
    retry: false,
  });
  return photo?.kind === 'inline' && photo.base64
    ? dataUri(photo.base64)
    : (data ?? undefined);
}
