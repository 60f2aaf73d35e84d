import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';

import type { Camera, ViewfinderProps } from '@/adapters/camera';

/** Returns a drawn portrait as a data URI. Each `pictureIndex` gives other colours. */
function drawPortrait(pictureIndex: number): string {
  const hue = (30 + pictureIndex * 47) % 360;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="2000" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="hsl(${hue} 35% 82%)"/>
    <path d="M30 400c0-80 50-110 120-110s120 30 120 110z" fill="hsl(${hue} 25% 45%)"/>
    <rect x="128" y="230" width="44" height="76" rx="20" fill="hsl(25 55% 76%)"/>
    <path d="M150 70c62 0 84 50 84 110 0 30 8 56-2 74-30 16-134 16-164 0-10-18-2-44-2-74 0-60 22-110 84-110z" fill="hsl(22 40% ${22 + (pictureIndex % 4) * 7}%)"/>
    <path d="M112 104c-22 36-22 84-18 136M150 92c-8 50-8 100-4 156M190 106c18 38 18 84 14 134" fill="none" stroke="hsl(28 50% 60% / 0.35)" stroke-width="5" stroke-linecap="round"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export class FakeCamera implements Camera {
  isPermissionGranted = true;
  isAvailable = true;
  pictureCount = 0;

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async takePicture() {
    return drawPortrait(this.pictureCount++);
  }

  Viewfinder = (props: ViewfinderProps) => <FakeViewfinder {...props} camera={this} />;
}

function FakeViewfinder({
  ref,
  onReady,
  onError,
  camera,
}: ViewfinderProps & { camera: FakeCamera }) {
  const reportStatus = useEffectEvent(camera.isAvailable ? onReady : onError);
  useEffect(() => reportStatus(), []);
  useImperativeHandle(ref, () => camera);

  return <Image source={{ uri: drawPortrait(camera.pictureCount) }} style={{ flex: 1 }} />;
}
