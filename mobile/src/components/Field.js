import { useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../styles/theme/index.js';
import { useKeepInView } from './FormScroll.js';
import { Row, Stack } from './Layout.js';
import { InlineError } from './Notice.js';
import { Text } from './Text.js';

/** A labelled TextInput. `left` and `right` sit inside its box. */
export function Field({ label, labelHidden, hint, error, left, right, style, ...input }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const view = useRef(null);
  const keepInView = useKeepInView();

  function changeFocus(hasFocus) {
    setFocused(hasFocus);
    keepInView(hasFocus ? view : null);
  }

  return (
    <Stack ref={view} collapsable={false} gap="sm">
      {!labelHidden && (
        <Text aria-hidden variant="smallStrong">
          {label}
        </Text>
      )}
      <Row gap="none" style={[styles.box, focused && styles.focused, error && styles.refused]}>
        {left}
        <TextInput
          aria-label={label}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.6}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
        {right}
      </Row>
      <InlineError error={error} />
      {hint && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size, spacing, typography }) => ({
  box: {
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  refused: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
