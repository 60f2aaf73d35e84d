import { View } from 'react-native';

import { openPhotoViewer } from '@/components/photo/openPhotoViewer';
import { PhotoThumbnail } from '@/components/photo/PhotoThumbnail';

/** Thumbnails that open the viewer: one row of up to four, else two rows of three. */
export function ChartPhotos({ hashes }: { hashes: string[] }) {
  if (hashes.length === 0) return null;
  const columnClassName = hashes.length <= 4 ? 'w-1/4' : 'w-1/3';
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {hashes.map((hash, index) => (
        <View key={index} className={`p-[3px] ${columnClassName}`}>
          <PhotoThumbnail
            hash={hash}
            index={index}
            photoCount={hashes.length}
            onPress={() => openPhotoViewer(hashes, index)}
          />
        </View>
      ))}
    </View>
  );
}
