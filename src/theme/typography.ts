import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

export const fontAssets = {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_600SemiBold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

function defineTextStyle(
  fontFamily: keyof typeof fontAssets,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily, fontSize, lineHeight };
}

export const textStyles = {
  heading: defineTextStyle('PlusJakartaSans_700Bold', 34, 44),
  subheading: defineTextStyle('PlusJakartaSans_700Bold', 24, 30),
  section: defineTextStyle('PlusJakartaSans_500Medium', 20, 26),
  title: defineTextStyle('PlusJakartaSans_600SemiBold', 18, 24),
  metadata: defineTextStyle('PlusJakartaSans_500Medium', 14, 20),
  body: defineTextStyle('AtkinsonHyperlegibleNext_400Regular', 18, 24),
  label: defineTextStyle('AtkinsonHyperlegibleNext_600SemiBold', 14, 20),
};

export type TextVariant = keyof typeof textStyles;
