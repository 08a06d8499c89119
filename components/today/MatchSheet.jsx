import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import TraitList from '@/components/profile/TraitList';
import { Button, Countdown, Note, Sheet, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useNewMatch } from '@/hooks/useNewMatch';
import { formatDay, formatTime } from '@/src/utils/dates';
import { matchPath } from '@/src/utils/matches';

import MatchFaces from './MatchFaces';

const MOST_TRAITS = 5;

/** Announces a new match wherever the member is. */
export default function MatchSheet() {
  const router = useRouter();
  const { match, dismiss } = useNewMatch();
  if (!match) return null;

  const { partner, dateDeadline } = match;
  const shared = [...partner.hobbies, ...partner.cuisines, partner.workAttitude]
    .filter((trait) => trait.shared)
    .slice(0, MOST_TRAITS);

  function startCard() {
    dismiss();
    router.push(matchPath(match, 'card'));
  }

  return (
    <Sheet key={match.id} visible title="It’s a match" hideTitle onClose={dismiss}>
      <MatchFaces partner={partner} />
      <View>
        <Text heading variant="title" centered>
          It’s a match
        </Text>
        <Text variant="small" color="secondary" centered>
          You and {partner.nickname} both want a date.
        </Text>
      </View>
      {shared.length > 0 && (
        <View style={styles.shared}>
          <Text variant="eyebrow" color="accent" centered>
            What you share
          </Text>
          <TraitList traits={shared} style={styles.traits} />
        </View>
      )}
      <Note
        icon="time-outline"
        title={
          <>
            <Countdown until={dateDeadline} /> to fix a date
          </>
        }
      >
        Until {formatDay(dateDeadline)} at {formatTime(dateDeadline)}
      </Note>
      <Button label="Send a question card" icon="albums" needsConnection onPress={startCard} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shared: { gap: space.sm, paddingVertical: space.xs },
  traits: { justifyContent: 'center' },
});
