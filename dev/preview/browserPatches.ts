/** What the libraries expect of a phone and react-native-web lacks. Import this module first. */
import type {ReactNode} from 'react';
import {
  Dimensions,
  Platform,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';
import {options} from './options';

// gifted-charts reads the version at import.
Object.assign(Platform, {
  constants: {reactNativeVersion: {major: 0, minor: 87, patch: 0}},
});

// @gorhom/bottom-sheet uses the newer name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

function applyFontScale(component: unknown): void {
  const forwardRef = component as {
    render: (props: TextProps, ref: unknown) => ReactNode;
  };
  const {render} = forwardRef;
  forwardRef.render = (props, ref) => {
    const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
    if (!fontSize || props.allowFontScaling === false) {
      return render(props, ref);
    }
    const scale = Math.min(
      options.fontScale,
      props.maxFontSizeMultiplier || Infinity,
    );
    const scaledStyle = {
      fontSize: fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return render({...props, style: [props.style, scaledStyle]}, ref);
  };
}

if (options.fontScale !== 1) {
  [Text, TextInput].forEach(applyFontScale);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = name =>
    Object.assign(getDimensions(name), {fontScale: options.fontScale});
}

// Browsers scroll `overflow: hidden` elements to reveal a focused child. Phones do not.
document.addEventListener(
  'scroll',
  ({target}) => {
    if (
      target instanceof HTMLDivElement &&
      getComputedStyle(target).overflow === 'hidden'
    ) {
      target.scrollTo(0, 0);
    }
  },
  true,
);
