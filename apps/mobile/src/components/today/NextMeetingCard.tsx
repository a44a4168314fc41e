import { StyleSheet } from 'react-native-unistyles';

import { NextMeetingSummary } from './NextMeetingSummary';
import { NoMeetingsCard } from './NoMeetingsCard';
import { useNextMeeting } from '../../hooks/useNextMeeting';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { Card } from '../Card';
import { MeetingActions } from '../meetings/MeetingActions';
import { Touchable } from '../Touchable';

export function NextMeetingCard() {
  const nextMeeting = useNextMeeting();
  const { openRecord } = useRecordNavigation();
  if (!nextMeeting) return <NoMeetingsCard />;

  return (
    <Card testID="next-meeting" style={styles.card}>
      {'event' in nextMeeting ? (
        <NextMeetingSummary meeting={nextMeeting.event} />
      ) : (
        <Touchable onPress={() => openRecord({ type: 'meeting', id: nextMeeting.meeting.id })}>
          <NextMeetingSummary meeting={nextMeeting.meeting} />
        </Touchable>
      )}
      <MeetingActions {...nextMeeting} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.md, marginVertical: theme.spacing.sm },
}));
