import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SpeakerSheet } from './SpeakerSheet';
import { TranscriptLine } from './TranscriptLine';
import type { Speaker } from '../../api/types';
import { useSession } from '../../hooks/useAccount';
import type { Playback } from '../../hooks/usePlayback';
import { findSegmentIndex, segmentTextSchema, type Segment } from '../../lib/transcripts';
import { RecordPicker } from '../forms/RecordPicker';
import { TextSheet } from '../TextSheet';
import { VirtualList } from '../VirtualList';

type Props = {
  segments: Segment[];
  playback: Playback;
  onCorrect: (segmentIndex: number, text: string) => void;
};

/** Opens at the player's position and marks its line. It holds the sheets, as rows are recycled. */
export function TranscriptList({ segments, playback, onCorrect }: Props) {
  const { t } = useTranslation();
  const { updateRecord } = useSession();
  const markedIndex = useStore(playback.store, ({ positionMs }) =>
    positionMs === null ? undefined : findSegmentIndex(segments, positionMs),
  );
  const [initialIndex] = useState(markedIndex);
  const [segmentToCorrect, setSegmentToCorrect] = useState<Segment>();
  const [speakerToEdit, setSpeakerToEdit] = useState<Speaker>();
  const [speakerToName, setSpeakerToName] = useState<Speaker>();

  return (
    <>
      <VirtualList
        data={segments}
        initialScrollIndex={initialIndex}
        keyExtractor={(segment) => String(segment.index)}
        renderItem={({ item: segment, index }) => (
          <TranscriptLine
            segment={segment}
            isMarked={index === markedIndex}
            onPlay={() => playback.playFrom(segment.startMs)}
            onCorrect={() => setSegmentToCorrect(segment)}
            onEditSpeaker={setSpeakerToEdit}
          />
        )}
      />
      {segmentToCorrect && (
        <TextSheet
          title={t('review.transcript.correct')}
          label={t('review.transcript.text')}
          schema={segmentTextSchema}
          initialText={segmentToCorrect.text}
          isMultiline
          onSave={(text) => onCorrect(segmentToCorrect.index, text)}
          onClose={() => setSegmentToCorrect(undefined)}
        />
      )}
      {speakerToEdit && (
        <SpeakerSheet
          speaker={speakerToEdit}
          onChooseContact={() => setSpeakerToName(speakerToEdit)}
          onClose={() => setSpeakerToEdit(undefined)}
        />
      )}
      {speakerToName && (
        <RecordPicker
          title={t('review.speakers.chooseContact')}
          types={['contact']}
          selectedId={speakerToName.contactId}
          onSelect={({ id }) =>
            updateRecord('speaker', speakerToName.id, { isOwner: false, contactId: id })
          }
          onClose={() => setSpeakerToName(undefined)}
        />
      )}
    </>
  );
}
