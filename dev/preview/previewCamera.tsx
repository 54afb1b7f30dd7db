import { useEffect, useImperativeHandle, useMemo } from 'react';
import { Image } from 'react-native';
import { skies, terrainColor } from '@/constants';
import type { Camera, ViewfinderProps } from '@/lib/device/camera';

const FRAME_WIDTH = 900;
const FRAME_HEIGHT = 1200;

/** Draws a quarter pipe at dusk and returns it as a data URI. */
function drawFrame(facing: ViewfinderProps['facing']): string {
  const { top, horizon, sun } = facing === 'back' ? skies.rose : skies.ocean;
  const canvas = Object.assign(document.createElement('canvas'), {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const sky = context.createLinearGradient(0, 0, 0, FRAME_HEIGHT);
  sky.addColorStop(0, top);
  sky.addColorStop(1, horizon);
  context.fillStyle = sky;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.fillStyle = sun;
  context.fill(new Path2D('M200 620 a150 150 0 1 0 300 0 a150 150 0 1 0 -300 0'));
  context.fillStyle = terrainColor;
  context.fill(new Path2D('M0 940 H300 Q740 940 740 520 H900 V1200 H0 Z'));
  return canvas.toDataURL('image/jpeg');
}

function PreviewViewfinder({ facing, onReady, style, ref }: ViewfinderProps) {
  const uri = useMemo(() => drawFrame(facing), [facing]);
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
  useEffect(() => onReady(), [onReady]);
  return <Image aria-hidden source={{ uri }} style={style as object} />;
}

export const previewCamera: Camera = {
  requestPermission: async () => true,
  Viewfinder: PreviewViewfinder,
};
