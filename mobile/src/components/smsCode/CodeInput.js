import { SIGN_IN_CODE } from '@tyari/common/limits.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useKeepInView } from '../FormScroll.js';
import { Row } from '../Layout.js';
import { Text } from '../Text.js';
import { useStyles } from './CodeInput.styles.js';

/** One unseen input lies over the boxes, so that autofill and pasting work as in any field. */
export function CodeInput({ code, refused, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const view = useRef(null);
  const keepInView = useKeepInView();
  return (
    <View ref={view} collapsable={false}>
      <Row aria-hidden gap="sm">
        {Array.from({ length: SIGN_IN_CODE.digits }, (_, place) => (
          <View
            key={place}
            style={[styles.box, place === code.length && styles.next, refused && styles.refused]}
          >
            <Text variant="h2">{code[place]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label', { digits: SIGN_IN_CODE.digits })}
        autoFocus
        // On Android `caretHidden` would also remove Paste.
        cursorColor="transparent"
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        onFocus={() => keepInView(view)}
        onChangeText={onChangeText}
        style={styles.input}
      />
    </View>
  );
}
