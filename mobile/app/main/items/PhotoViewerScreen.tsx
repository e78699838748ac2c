import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/Screen';
import { Thumbnails } from '@/features/items/detail/Thumbnails';
import { ZoomingPhoto } from '@/features/items/detail/ZoomingPhoto';

export default function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { urls, first, title } = route.params;
  const [shown, setShown] = useState(first);
  return (
    <Screen
      title={title}
      subtitle={`Photo ${urls.indexOf(shown) + 1} of ${urls.length}`}
      layout="fill"
      footer={urls.length > 1 && <Thumbnails urls={urls} shown={shown} onShow={setShown} />}
    >
      <ZoomingPhoto key={shown} url={shown} label={title} />
    </Screen>
  );
}
