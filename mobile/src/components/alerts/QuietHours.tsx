import { StyleSheet, View } from 'react-native';
import {
  draftProblems,
  selectionOf,
  type AlertDraft,
} from '../../alerts/draft';
import { t } from '../../i18n';
import { useTextScale } from '../../platform/textScale';
import { LARGE_TEXT, space } from '../../theme';
import { isolateLtr } from '../../utils/bidi';
import SwitchRow from '../common/SwitchRow';
import TimeField from './TimeField';

const FIELDS = ['quietStart', 'quietEnd'] as const;

interface Props {
  draft: AlertDraft;
  onChange(changes: Partial<AlertDraft>): void;
  /** A save was refused for these times. */
  insists: boolean;
  disabled: boolean;
}

function subtitleOf(draft: AlertDraft): string {
  const { quietStart, quietEnd } = selectionOf(draft);
  if (quietStart === null || quietEnd === null) {
    return t('alerts.quiet.off');
  }
  return draftProblems(draft).length > 0
    ? t('alerts.quiet.zone')
    : t('alerts.quiet.span', {
        start: isolateLtr(quietStart),
        end: isolateLtr(quietEnd),
      });
}

function problemOf(draft: AlertDraft, field: (typeof FIELDS)[number]) {
  const problem = draftProblems(draft).find(each => each.field === field);
  return (
    problem &&
    t(`alerts.quiet.${problem.code === 'same-time' ? 'sameTime' : 'badTime'}`)
  );
}

export default function QuietHours({ draft, onChange, ...state }: Props) {
  const isLargeText = useTextScale() > LARGE_TEXT;
  return (
    <>
      <SwitchRow
        title={t('alerts.quiet.title')}
        subtitle={subtitleOf(draft)}
        value={draft.quiet}
        onValueChange={quiet => onChange({ quiet })}
        disabled={state.disabled}
      />
      {draft.quiet && (
        <View style={[styles.fields, !isLargeText && styles.sideBySide]}>
          {FIELDS.map(field => (
            <View key={field} style={!isLargeText && styles.half}>
              <TimeField
                {...state}
                label={t(`alerts.quiet.${field}`)}
                value={draft[field]}
                onChange={text => onChange({ [field]: text })}
                problem={problemOf(draft, field)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, paddingBottom: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
