import type { ProgressUpdate, ProjectFilter, UpdateListQuery } from '@kosmark/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RemoteFile } from '../infrastructure';

export type ProjectTab = 'overview' | 'progress' | 'finance' | 'documents';

export type TabParams = {
  Projects: undefined;
  Map: { projectId: string } | undefined;
  Summary: undefined;
  Review: undefined;
  Outbox: undefined;
};

type ProjectParams = { projectId: string };
type UpdateParams = ProjectParams & { updateId: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ProjectDetail: ProjectParams & { tab?: ProjectTab };
  FilteredProjects: { title: string; filter: ProjectFilter };
  /** Without `projectId` it creates a project. */
  ProjectEditor: { projectId?: string };
  /** Without `draftId` it starts a draft, from `returnedUpdate` if that is given. */
  UpdateForm: ProjectParams & { draftId?: string; returnedUpdate?: ProgressUpdate };
  UpdateDetail: UpdateParams & { shouldShowComments?: boolean };
  ReviewUpdate: UpdateParams & {
    queueFilter?: Pick<UpdateListQuery, 'projectId' | 'authorId' | 'isFlagged'>;
  };
  PhotoViewer: UpdateParams & { attachmentId: string };
  PdfViewer: { fileName: string } & ({ remoteFile: RemoteFile } | { localPath: string });
  FinancialEntryForm: ProjectParams & { entryId?: string };
  Hindrances: ProjectParams;
  HindranceForm: ProjectParams & { hindranceId?: string; shouldClear?: boolean };
  MonthlyReport: undefined;
  Notifications: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Users: undefined;
  UserDetail: { userId: string };
  /** Without `userId` it creates a user. */
  UserForm: { userId?: string };
  AssignProjects: { userId: string };
  TransferProjects: { userId: string };
  ImportProjects: undefined;
  AuditLog: { projectId?: string };
};

export type ScreenProps<RouteName extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  RouteName
>;

export function useAppNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
