import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 700;

/** Whether the window is as short as a small phone's, where a screen must tighten up to fit. */
export const useShortScreen = () => useWindowDimensions().height < ROOMY_FROM;
