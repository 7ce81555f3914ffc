import type { App } from '@heroku-management/contract';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccountSelector } from '../../account/store';
import { OneLine } from '../../components/OneLine';
import { Pill } from '../../components/Pill';
import { StagePill } from '../../components/StagePill';
import { StatusDot } from '../../components/StatusDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoment, useIsWithin } from '../../services/time';
import { counted } from '../../services/words';
import { useOfflineLabel } from '../../session/store';
import { makeStyles, radius, space, type Tone } from '../../theme';
import { appDetail } from '../apps/api';
import { healthOf, isOneOff } from '../apps/health';
import { troubleOf } from './listRows';
import { RECHECK_MS } from './useChecks';

const CURRENT_MS = RECHECK_MS + 20_000;

/** Old news of trouble shows its age. Old news of health is left out. */
function useStatus(id: string, stage?: string): { words?: string; tone?: Tone; isTrouble?: boolean } {
  const { found, failure, isOvertaken } = useAccountSelector((state) => state.checks[id]) ?? {};
  const isOnline = useOfflineLabel() === undefined;
  const isCurrent = useIsWithin(CURRENT_MS, found?.readAt) && isOnline && !failure && !isOvertaken;
  const health = found && healthOf(found);
  const trouble = found && troubleOf(found, stage);
  if (health && isCurrent) {
    return trouble
      ? { words: trouble, tone: health.tone ?? 'caution', isTrouble: true }
      : { words: health.label === 'Dynos up' ? 'Up' : health.label, tone: health.tone };
  }
  const oldTrouble = trouble && `${health!.label} when checked at ${formatMoment(found.readAt)}`;
  return { words: [oldTrouble, failure && 'Check failed'].filter(Boolean).join(' · ') };
}

interface AppRowProps {
  app: App;
  stage: string | undefined;
  chosen: boolean;
  isNarrow: boolean;
  onOpen: (app: App) => void;
}

export const AppRow = memo(function AppRow({ app, stage, chosen, isNarrow, onOpen }: AppRowProps): ReactNode {
  const styles = useStyles();
  const { words, tone, isTrouble } = useStatus(app.id, stage);
  const selectDetail = useMemo(() => appDetail.select({ app: app.id }), [app.id]);
  const dynos = useAccountSelector(
    (state) => (state.checks[app.id]?.found ?? selectDetail(state as never).data?.value)?.dynos,
  );
  const count = dynos?.filter((dyno) => !isOneOff(dyno)).length;
  const facts = isTrouble ? [] : [count && counted(count, 'dyno'), app.region, app.stack].filter(Boolean);
  const label = [app.name, stage, words, ...facts, app.maintenance && 'Maintenance', chosen && 'shown'];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onOpen(app)}
      style={[styles.row, isNarrow && styles.narrow, chosen && styles.chosen]}
    >
      <StatusDot tone={tone} />
      <View style={styles.words}>
        <View style={styles.line}>
          <OneLine variant={isNarrow ? 'label' : 'heading'} style={styles.shrinks}>
            {app.name}
          </OneLine>
          {stage && <StagePill stage={stage} />}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={isTrouble ? tone : 'muted'} numberOfLines={1} style={styles.shrinks}>
            {[words, ...facts].filter(Boolean).join(' · ')}
          </Text>
          {app.maintenance && <Pill label="Maintenance" tone="caution" />}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles((palette) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  narrow: { gap: space.sm, paddingHorizontal: space.sm },
  chosen: { borderColor: palette.accentText },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrinks: { flex: 1, minWidth: 0 },
}));
