import { useState, type ReactElement } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { layout } from '@/styles/layout';

import { Photo, type PhotoProps } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface ViewablePhotoProps extends PhotoProps {
  /** The photos that the viewer pages through; by default only this one. */
  galleryUrls?: string[];
}

/** A thumbnail that opens the photo viewer. */
export function ViewablePhoto({ url, label, style, galleryUrls = [url] }: ViewablePhotoProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={style}>
        <Photo url={url} label={label} style={layout.fill} />
      </Touchable>
      {isOpen && (
        <PhotoViewer urls={galleryUrls} initialIndex={galleryUrls.indexOf(url)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
