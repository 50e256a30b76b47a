import {Image} from 'expo-image';
import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutRectangle, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import {useAttachmentServices} from '../../contexts/AttachmentContext';
import {layout} from '../../styles/layout';
import {spacing} from '../../styles/theme';
import type {AttachmentSummary} from '../../types/attachment';
import {MissingFile} from './MissingFile';

const DEFAULT_MAX_SCALE = 3;

export interface AttachmentPage {
  key: string;
  attachment: AttachmentSummary;
  pageIndex: number;
}

export function listPages(
  attachments: readonly AttachmentSummary[],
): AttachmentPage[] {
  return attachments.flatMap(attachment =>
    Array.from({length: attachment.pageCount}, (_, pageIndex) => ({
      key: `${attachment.id}/${pageIndex}`,
      attachment,
      pageIndex,
    })),
  );
}

interface PageGalleryProps {
  ref: Ref<GalleryRefType>;
  pages: AttachmentPage[];
  currentPage: AttachmentPage;
  onChangeIndex(index: number): void;
}

/** A swipe turns the page; a pinch or a double tap zooms. */
export function PageGallery({
  ref,
  pages,
  currentPage,
  onChangeIndex,
}: PageGalleryProps) {
  const {t} = useTranslation();
  const {FileLoader} = useAttachmentServices();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [aspectRatios, setAspectRatios] = useState<Record<string, number>>({});

  function renderGallery({width, height}: LayoutRectangle) {
    // Panning stops at the edges of the page's view, so the view has the size of the image.
    const getPageSize = ({key}: AttachmentPage) =>
      fitContainer(aspectRatios[key] ?? width / height, {width, height});
    const renderPage = (page: AttachmentPage) => (
      <View
        aria-hidden={page.key !== currentPage.key}
        style={getPageSize(page)}>
        <FileLoader attachment={page.attachment}>
          {({uris, failure}) =>
            uris ? (
              <Image
                accessibilityLabel={t(
                  `attachments.kinds.${page.attachment.kind}`,
                )}
                source={uris.pageUris[page.pageIndex]}
                allowDownscaling={false}
                cachePolicy="none"
                contentFit="contain"
                onLoad={({source}) =>
                  setAspectRatios(ratios => ({
                    ...ratios,
                    [page.key]: source.width / source.height,
                  }))
                }
                style={layout.fill}
              />
            ) : (
              <MissingFile failure={failure} detail="sentence" />
            )
          }
        </FileLoader>
      </View>
    );
    return (
      <Gallery
        // Gallery does not follow changes of its data.
        key={pages.map(({key}) => key).join()}
        ref={ref}
        data={pages}
        keyExtractor={page => page.key}
        renderItem={renderPage}
        initialIndex={pages.indexOf(currentPage)}
        // A long screenshot can be enlarged to the full width.
        maxScale={Math.max(
          DEFAULT_MAX_SCALE,
          width / getPageSize(currentPage).width,
        )}
        gap={spacing.lg}
        windowSize={3}
        tapOnEdgeToItem={false}
        onIndexChange={onChangeIndex}
      />
    );
  }

  // On Android a modal is outside the app's gesture root.
  return (
    <GestureHandlerRootView
      onLayout={({nativeEvent}) => setFrame(nativeEvent.layout)}>
      {frame && frame.height > 0 && renderGallery(frame)}
    </GestureHandlerRootView>
  );
}
