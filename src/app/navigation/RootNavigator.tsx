import { canAdminister } from '@kosmark/domain';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AuditLogScreen } from '../../features/audit';
import { UpdateFormScreen } from '../../features/capture';
import { PdfViewerScreen } from '../../features/documents';
import { FinancialEntryFormScreen } from '../../features/finance';
import { HindranceFormScreen, HindrancesScreen } from '../../features/hindrances';
import { ImportProjectsScreen } from '../../features/imports';
import { NotificationsScreen } from '../../features/notifications';
import { ChangePasswordScreen, ProfileScreen } from '../../features/profile';
import { ProjectEditorScreen } from '../../features/projectEditor';
import { FilteredProjectsScreen } from '../../features/projects';
import { MonthlyReportScreen } from '../../features/reports';
import { ReviewUpdateScreen } from '../../features/reviews';
import { PhotoViewerScreen, UpdateDetailScreen } from '../../features/updates';
import {
  AssignProjectsScreen,
  TransferProjectsScreen,
  UserDetailScreen,
  UserFormScreen,
  UserListScreen,
} from '../../features/users';
import { useCurrentUser } from '../../shared/hooks';
import type { StackParams } from '../../shared/navigation';
import { useTheme } from '../../shared/ui';
import { ProjectDetailScreen } from '../screens/projectDetail/ProjectDetailScreen';
import { TabNavigator } from './TabNavigator';
import { useRoleChangeToast } from './useRoleChangeToast';

const Stack = createNativeStackNavigator<StackParams>();

// The iOS back swipe would compete with swiping between photos.
const PHOTO_VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function RootNavigator(): ReactElement {
  const user = useCurrentUser();
  useRoleChangeToast();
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
        <Stack.Screen name="FilteredProjects" component={FilteredProjectsScreen} />
        <Stack.Screen name="UpdateForm" component={UpdateFormScreen} />
        <Stack.Screen name="UpdateDetail" component={UpdateDetailScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={PHOTO_VIEWER_OPTIONS}
        />
        <Stack.Screen name="ReviewUpdate" component={ReviewUpdateScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="MonthlyReport" component={MonthlyReportScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        {canAdminister(user) && (
          <Stack.Group>
            <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
            <Stack.Screen name="Users" component={UserListScreen} />
            <Stack.Screen name="UserDetail" component={UserDetailScreen} />
            <Stack.Screen name="UserForm" component={UserFormScreen} />
            <Stack.Screen name="AssignProjects" component={AssignProjectsScreen} />
            <Stack.Screen name="TransferProjects" component={TransferProjectsScreen} />
            <Stack.Screen name="ImportProjects" component={ImportProjectsScreen} />
            <Stack.Screen name="AuditLog" component={AuditLogScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
