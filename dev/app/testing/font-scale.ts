import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** What `forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales text as a phone's text size setting does. react-native-web always reports a scale of 1. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
