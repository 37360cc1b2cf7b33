import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {LENGTHS, ReportComment} from '../../../shared/contracts/inputs';
import {NewReport} from '../../../shared/contracts/reports';
import type {ReportTarget} from '../../../shared/resort/reportTargets';
import {CONDITION_FACTS, conditionsFor} from '../../../shared/rules/reports';
import {space} from '../../lib/theme';
import {ChipChoice} from '../../sharedComponents/Chip';
import {FormField} from '../../sharedComponents/forms/FormField';
import {PillButton} from '../../sharedComponents/PillButton';
import {Row} from '../../sharedComponents/Row';
import {Txt} from '../../sharedComponents/Txt';
import {conditionNames, titleOf} from '../../wording/reportWords';
import {kindOf} from './TargetChooser';
import {TargetMark} from '../../sharedComponents/reports/TargetMark';

const m = defineMessages({
  change: {id: 'reportForm.change', defaultMessage: 'Change'},
  condition: {id: 'reportForm.condition', defaultMessage: 'What is it like?'},
  noCondition: {
    id: 'reportForm.noCondition',
    defaultMessage: 'Choose one of these.',
  },
  closedNote: {
    id: 'reportForm.closedNote',
    defaultMessage:
      'Routes will warn of it. The official status does not change.',
  },
  comment: {id: 'reportForm.comment', defaultMessage: 'Comment (optional)'},
  commentRule: {
    id: 'reportForm.commentRule',
    defaultMessage: 'Use at most {max} ordinary characters.',
  },
});

export const ReportForm = v.object({
  condition: NewReport.entries.condition,
  comment: ReportComment,
});
type ReportForm = v.InferOutput<typeof ReportForm>;

interface Props {
  control: Control<ReportForm, unknown, ReportForm>;
  target: ReportTarget;
  onChangeTarget: () => void;
}

export function ReportFields({
  control,
  target,
  onChangeTarget,
}: Props): ReactElement {
  const intl = useIntl();
  const {formatMessage} = intl;
  const {field, fieldState} = useController({control, name: 'condition'});
  return (
    <>
      <Row
        title={titleOf(intl, target)}
        detail={kindOf(intl, target)}
        leading={<TargetMark target={target} />}
        trailing={
          <PillButton
            compact
            variant="outlined"
            label={formatMessage(m.change)}
            onPress={onChangeTarget}
          />
        }
      />
      <View style={styles.field}>
        <Txt variant="label">{formatMessage(m.condition)}</Txt>
        <ChipChoice
          label={formatMessage(m.condition)}
          options={conditionsFor(target.feature.kind).map(value => ({
            value,
            label: formatMessage(conditionNames[value]),
            icon: CONDITION_FACTS[value].icon,
          }))}
          value={field.value}
          onChange={field.onChange}
        />
        {fieldState.error && (
          <Txt role="alert" variant="small" tone="danger">
            {formatMessage(m.noCondition)}
          </Txt>
        )}
        {field.value === 'closed' && (
          <Txt variant="small" tone="muted">
            {formatMessage(m.closedNote)}
          </Txt>
        )}
      </View>
      <View style={styles.field}>
        <FormField
          control={control}
          name="comment"
          label={formatMessage(m.comment)}
          rule={formatMessage(m.commentRule, LENGTHS.comment)}
          countTo={LENGTHS.comment.max}
          multiline
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.s, paddingTop: space.l, paddingHorizontal: space.gutter},
});
