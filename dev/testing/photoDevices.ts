import { useEffect, useImperativeHandle } from 'react';
import type { Camera, ViewfinderProps } from '@/lib/device/camera';
import type { PhotoLibrary } from '@/lib/device/photoLibrary';

function TestViewfinder({ onReady, ref }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function createTestCamera({ isGranted = true } = {}): Camera {
  return { requestPermission: async () => isGranted, Viewfinder: TestViewfinder };
}

/** A library in which the rider always picks `uris`. */
export function createTestPhotoLibrary({
  isGranted = true,
  uris = ['file:///cache/library.png'],
} = {}): PhotoLibrary {
  return {
    requestPermission: async () => isGranted,
    pickPhotos: async (limit) => uris.slice(0, limit),
    convertPhoto: async (uri) => `${uri}.jpg`,
  };
}
