import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BotStatus } from './BotStatus';
import { CaptureButtons } from './CaptureButtons';
import { RemoteRecordingStatus } from './RemoteRecordingStatus';
import type { Meeting } from '../../api/types';
import { useConvertEvent } from '../../hooks/useConvertEvent';
import { useRecordingState } from '../../hooks/useRecording';
import type { CalendarEvent } from '../../lib/calendarEvents';
import { hasActiveBot } from '../../lib/meetings';
import { Notice } from '../Notice';

type Props = { meeting: Meeting } | { event: CalendarEvent };

/** Join, Send bot and Record. The last two turn a calendar event into a meeting. */
export function MeetingActions(props: Props) {
  const { t } = useTranslation();
  const convertEvent = useConvertEvent();
  const recordingMeetingId = useRecordingState(({ active }) => active?.meetingId);

  if ('event' in props) {
    const { event } = props;
    return (
      <View style={styles.actions}>
        <CaptureButtons
          target={event}
          status="scheduled"
          resolveMeetingId={() => convertEvent(event)}
        />
      </View>
    );
  }

  const { meeting } = props;
  const { id, status, failureReason } = meeting;
  const isRecordingHere = id === recordingMeetingId;
  return (
    <View key={id} style={styles.actions}>
      {status === 'failed' && failureReason && (
        <Notice tone="error" message={t(`meetings.failures.${failureReason}`)} />
      )}
      <CaptureButtons
        target={meeting}
        status={status}
        isRecordingHere={isRecordingHere}
        resolveMeetingId={() => id}
      />
      {hasActiveBot(status) && <BotStatus meeting={meeting} />}
      {status === 'recording' && !isRecordingHere && <RemoteRecordingStatus meetingId={id} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { gap: theme.spacing.sm },
}));
