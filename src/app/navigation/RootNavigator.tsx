import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { PdfViewerScreen } from '../../features/documents';
import { FinancialEntryFormScreen } from '../../features/finance';
import { HindranceFormScreen, HindrancesScreen } from '../../features/hindrances';
import type { StackParams } from '../../shared/navigation';
import { useTheme } from '../../shared/ui';
import { ProjectDetailScreen } from '../screens/projectDetail/ProjectDetailScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="FinancialEntryForm" component={FinancialEntryFormScreen} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
        <Stack.Screen name="Hindrances" component={HindrancesScreen} />
        <Stack.Screen name="HindranceForm" component={HindranceFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
