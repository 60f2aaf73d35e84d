import { devicePhotoPicker, type PhotoPicker } from '@/adapters/photoPicker';

export const browserPhotoPicker: PhotoPicker = devicePhotoPicker;
