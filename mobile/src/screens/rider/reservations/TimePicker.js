import { formatTime } from '@tyari/common/format.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Row, Stack } from '../../../components/Layout.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { makeStyles } from '../../../styles/theme/index.js';
import { choicesAround } from './timeChoices.js';
import { useWhen } from '../hooks/useWhen.js';

/** Offers only the times that can be booked, on Paramaribo's clocks whatever the phone's zone. */
export function TimePicker({ picker: { times, chosen, choose } }) {
  const { day } = useWhen();
  const labels = {
    day,
    hour: (time) => formatTime(time).slice(0, 2),
    minute: (time) => formatTime(time).slice(3),
  };
  return (
    <Row gap="sm">
      {Object.entries(choicesAround(chosen, times)).map(([unit, choices]) => (
        // A column that gets longer or shorter scrolls to its choice afresh.
        <Column
          key={unit + choices.length}
          unit={unit}
          choices={choices}
          chosen={chosen}
          labelOf={labels[unit]}
          onChoose={choose}
        />
      ))}
    </Row>
  );
}

function Column({ unit, choices, chosen, labelOf, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef(null);
  const name = t(`reservations.picker.${unit}`);

  function showChosen(_, height) {
    const rowsAbove = Math.max(0, choices.indexOf(chosen) - 1.5);
    list.current?.scrollTo({ y: (rowsAbove * height) / choices.length, animated: false });
  }

  return (
    <Stack gap="xs" style={unit === 'day' ? styles.wide : styles.narrow}>
      <Text variant="caption" color="textMuted" centred numberOfLines={1}>
        {name}
      </Text>
      <ScrollView
        ref={list}
        nestedScrollEnabled
        style={styles.list}
        onContentSizeChange={showChosen}
      >
        <View role="radiogroup" aria-label={name}>
          {choices.map((time) => (
            <Touchable
              key={labelOf(time)}
              role="radio"
              aria-checked={time === chosen}
              style={[styles.choice, time === chosen && styles.chosen]}
              onPress={() => onChoose(time)}
            >
              <Text variant="bodyStrong" color={time === chosen ? 'onPrimary' : 'text'} centred>
                {labelOf(time)}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  wide: { flex: 2.2 },
  narrow: { flex: 1 },
  // The half row shows that there is more.
  list: {
    height: 4.5 * size.touch,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  choice: { minHeight: size.touch, justifyContent: 'center', borderRadius: radius.control },
  chosen: { backgroundColor: colors.primary },
}));
