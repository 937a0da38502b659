import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  inUnits,
  issueMessage,
  readRoom,
  roomTemplateIds,
  roomTemplates,
  sidesOf,
  unitName,
  usualRoomHeight,
  type RoomSide,
  type RoomTemplate,
  type TypedRoom,
} from '#contract';

import { useFormat } from '../../utils/format';
import { useIssueText, useLanguage, useT } from '../../utils/i18n';
import { useHasLargeText } from '../theme';
import { Chip, Field, Row, Stack, Text, TextField } from '../ui';

interface Props {
  value: TypedRoom;
  onChange: (next: TypedRoom) => void;
  /** For a customer, who may leave out the room or any of its sizes. */
  optional?: boolean;
}

/** The kind of room, and then its size. */
export function RoomFields({ value, onChange, optional }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const issueText = useIssueText();
  const hasLargeText = useHasLargeText();
  const { issues } = readRoom(value);
  const sides = value.template ? sidesOf(value.template) : [];
  const hint = optional
    ? t('room.roughly')
    : sides.includes('height') &&
      t('room.usualHeight', { height: inUnits(usualRoomHeight, 'm', language) });

  function choose(template: RoomTemplate): void {
    onChange({ ...value, template: optional && template === value.template ? null : template });
  }

  function problemOf(side: RoomSide): string | undefined {
    const problem = issues[side];
    return problem && issueText(issueMessage(problem.issue, problem.limit));
  }

  return (
    <Stack gap="md">
      <Field label={t('room.label')} optional={optional}>
        <Row wrap role="radiogroup" aria-label={t('room.label')}>
          {roomTemplateIds.map((template) => (
            <Chip
              key={template}
              label={format.name(roomTemplates[template])}
              selected={template === value.template}
              onPress={() => choose(template)}
            />
          ))}
        </Row>
      </Field>
      {sides.length > 0 && (
        <Stack gap="xs">
          <Row wrap align="flex-start">
            {sides.map((side) => (
              <View key={side} style={hasLargeText ? styles.wholeLine : styles.side}>
                <TextField
                  label={t(`room.sides.${side}`)}
                  suffix={unitName('m', language)}
                  measurement
                  maxLength={8}
                  value={value[side]}
                  error={problemOf(side)}
                  onChangeText={(typed) => onChange({ ...value, [side]: typed })}
                />
              </View>
            ))}
          </Row>
          {hint && (
            <Text variant="small" quiet>
              {hint}
            </Text>
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Any narrower, and what the unit leaves of the box is too small to tap.
  side: { flexGrow: 1, flexBasis: 100 },
  wholeLine: { width: '100%' },
});
