export { HINDRANCE_CAUSE_ICONS } from './components/hindranceCauseIcons';
export { HindranceSection } from './components/HindranceSection';
export { useHindranceRegister } from './hooks/useHindranceRegister';
export { prefetchHindrances } from './infrastructure/hindrancesApi';
export { HindranceFormScreen } from './screens/HindranceFormScreen';
export { HindrancesScreen } from './screens/HindrancesScreen';
