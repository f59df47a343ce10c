import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { replacePhoto, type SuspendedCatchForm } from '@/domain/catch/catchForm';
import type { Photo } from '@/domain/photo/photo';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';
import { prepareCameraPhoto, prepareGalleryPhoto } from '@/services/photos';
import type { PickedImage } from '@/services/types';
import { useOwnerId } from '@/stores/sessionStore';

import { suspendedEditor } from './suspendedEditor';
import { type CatchForm, type EditorParams, setPhotoValues } from './useCatchForm';

interface PhotoRequest {
  source: Photo['source'];
  /** Resolves to null when the angler cancels. */
  getImage: () => Promise<PickedImage | null>;
}

export interface PhotoPicking {
  pickPhoto: (source: Photo['source']) => void;
  /** The source of the photo that is being chosen or prepared. */
  pendingSource: Photo['source'] | null;
  error: Error | null;
  isCameraDenied: boolean;
  /** Resolves once no photo is pending: to false if the pending one could not be read. */
  waitForPhoto: () => Promise<boolean>;
}

export function usePhotoPicking(
  form: CatchForm,
  params: EditorParams,
  { units, original }: Pick<SuspendedCatchForm, 'units' | 'original'>,
): PhotoPicking {
  const services = useServices();
  const { imagePicker } = services;
  const ownerId = useOwnerId();
  const cameraPermission = usePermission('camera');
  const pendingResultRef = useRef<Promise<boolean> | null>(null);

  const picking = useMutation({
    async mutationFn({ source, getImage }: PhotoRequest) {
      const image = await getImage();
      if (!image) return null;
      return source === 'camera'
        ? prepareCameraPhoto(services, image.uri)
        : prepareGalleryPhoto(services, image);
    },
    onSuccess(photo) {
      if (photo) setPhotoValues(form, replacePhoto(form.getValues(), photo));
    },
  });

  function startRequest(request: PhotoRequest) {
    pendingResultRef.current ??= picking
      .mutateAsync(request)
      .then(
        () => true,
        () => false,
      )
      .finally(() => {
        pendingResultRef.current = null;
      });
  }

  async function openPicker(photoSource: Photo['source']): Promise<PickedImage | null> {
    const isCamera = photoSource === 'camera';
    if (isCamera && (await cameraPermission.requestPermission()) !== 'granted') return null;
    const suspendedForm = { values: form.getValues(), units, original, photoSource };
    await suspendedEditor.write(ownerId, { ...params, suspendedForm });
    try {
      return await (isCamera ? imagePicker.takeWithSystemCamera() : imagePicker.pickFromGallery());
    } finally {
      await suspendedEditor.remove(ownerId);
    }
  }

  const recoverPendingPhoto = useEffectEvent(() => {
    const source = params.suspendedForm?.photoSource;
    if (source) startRequest({ source, getImage: () => imagePicker.getPendingImage() });
  });
  useEffect(() => recoverPendingPhoto(), []);

  const latestSource = picking.variables?.source ?? null;
  return {
    pickPhoto: (source) => startRequest({ source, getImage: () => openPicker(source) }),
    pendingSource: picking.isPending ? latestSource : null,
    error: picking.error,
    isCameraDenied:
      picking.isSuccess && latestSource === 'camera' && cameraPermission.status !== 'granted',
    waitForPhoto: async () => pendingResultRef.current ?? true,
  };
}
