// The package's root module would bundle all 18 weights.
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { FONT_FAMILY } from './fonts';

export const FONT_ASSETS = {
  [FONT_FAMILY.regular]: Montserrat_400Regular,
  [FONT_FAMILY.medium]: Montserrat_500Medium,
  [FONT_FAMILY.semiBold]: Montserrat_600SemiBold,
  [FONT_FAMILY.bold]: Montserrat_700Bold,
  MaterialDesignIcons,
};
