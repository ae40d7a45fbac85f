import { useWindowDimensions } from 'react-native';

import { PlaybackErrorBanner } from '@/components/speech/playback-error-banner';
import { Footer } from '@/components/ui/footer';
import { KeepAwake } from '@/components/ui/keep-awake';
import { Screen } from '@/components/ui/screen';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { estimateSegmentDurationMs } from '@/data/speech/playlist';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLessonTheme, useLessonTitle, useRecordField } from '@/hooks/use-lesson';
import { useSettings } from '@/hooks/use-settings';

import { FigureSlide } from './figure-slide';
import { LastSlide } from './last-slide';
import { NarrationSwitch } from './narration-switch';
import { PanelSlide } from './panel-slide';
import { SlidePager } from './slide-pager';
import { listSlides, type Slide } from './slides';
import { SlideshowControls } from './slideshow-controls';
import { SlideshowHeader } from './slideshow-header';
import { useSlideshowPlayer } from './use-slideshow-player';

/** An unfinished lesson has neither a total nor an end. */
function describePosition(slideIndex: number, slideCount: number, isContentComplete: boolean): string {
  if (slideIndex >= slideCount) return isContentComplete ? 'Finished' : 'More to come';
  return isContentComplete ? `${slideIndex + 1} of ${slideCount}` : `Slide ${slideIndex + 1}`;
}

export function Slideshow({ lessonId, content }: { lessonId: string; content: LessonContent }) {
  const { panels, sections, languageTag } = content;
  const theme = useLessonTheme(lessonId);
  const lessonTitle = useLessonTitle(lessonId);
  const isContentComplete = useRecordField(lessonId, 'isContentComplete') ?? false;
  const settings = useSettings();
  const { width } = useWindowDimensions();
  const slides = listSlides(panels);
  const player = useSlideshowPlayer(lessonId, slides, languageTag);

  const slide = slides[player.segmentIndex];
  const heading = sections.find((section) => section.id === slide?.panel.sectionId)?.heading;
  const positionLabel = describePosition(player.segmentIndex, slides.length, isContentComplete);
  const slideText = slide?.figure?.title ?? slide?.panel.slideCaption ?? '';
  useAnnouncement(player.isPlaying && player.isNarrated ? null : `${positionLabel}. ${slideText}`);

  function renderSlide({ panel, figure, segment }: Slide, index: number) {
    const slideProps = { theme, isCurrent: index === player.segmentIndex };
    if (!figure) return <PanelSlide key={index} {...slideProps} panel={panel} />;
    const durationMs = estimateSegmentDurationMs(segment, player.isNarrated, settings);
    return <FigureSlide key={index} {...slideProps} figure={figure} durationMs={durationMs} />;
  }

  return (
    <Screen testID="slideshow-screen" isFullWidth>
      {player.isPlaying && <KeepAwake />}
      <SlideshowHeader
        title={heading ?? lessonTitle}
        positionLabel={positionLabel}
        player={player}
        theme={theme}
      />
      <SlidePager pageIndex={player.segmentIndex} pageWidth={width} onPageChange={player.seekToSegment}>
        {slides.map(renderSlide)}
        <LastSlide lessonId={lessonId} theme={theme} isCurrent={slide === undefined} />
      </SlidePager>
      <Footer hasFade={false}>
        <PlaybackErrorBanner errorCode={player.errorCode} />
        <SlideshowControls player={player} />
        <NarrationSwitch
          languageTag={languageTag}
          theme={theme}
          value={player.isNarrated}
          onChange={player.setNarrated}
        />
      </Footer>
    </Screen>
  );
}
