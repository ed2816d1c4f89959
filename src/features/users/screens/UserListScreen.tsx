import { ROLE_LABELS } from '@kosmark/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Avatar,
  Button,
  Chip,
  createOptions,
  DataList,
  FilterBar,
  ListRow,
  NoMatchesState,
  OptionFilter,
  RowGroup,
  SearchField,
  StackScreen,
  SyncBanner,
} from '../../../shared/ui';
import { useUserList } from '../hooks/useUserList';

export function UserListScreen({ navigation }: ScreenProps<'Users'>): ReactElement {
  const { matchingUsers, filter, setFilter, clearFilter } = useUserList();
  return (
    <StackScreen
      title="Users"
      footer={
        <Button
          icon={UserPlus}
          label="Add user"
          onPress={() => navigation.navigate('UserForm', {})}
        />
      }
    >
      <SyncBanner />
      <View className="px-4">
        <SearchField
          placeholder="Search by name or email"
          value={filter.searchText}
          onChangeText={searchText => setFilter({ ...filter, searchText })}
        />
      </View>
      <FilterBar>
        <OptionFilter
          label="Role"
          options={createOptions(ROLE_LABELS)}
          selectedValues={filter.roles}
          onChange={roles => setFilter({ ...filter, roles })}
        />
      </FilterBar>
      <DataList
        list={matchingUsers}
        subject="the users"
        scrollResetKey={JSON.stringify(filter)}
        emptyState={<NoMatchesState subject="users" onClearFilters={clearFilter} />}
        renderItem={user => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={user.name} />}
              title={user.name}
              subtitle={ROLE_LABELS[user.role]}
              trailing={user.active ? undefined : <Chip tone="danger" label="Disabled" />}
              onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
            />
          </RowGroup>
        )}
      />
    </StackScreen>
  );
}
