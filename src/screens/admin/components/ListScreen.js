import Button from '../../../components/Button';
import Loaded from '../../../components/Loaded';
import LongList from '../../../components/LongList';
import Screen from '../../../components/Screen';
import { useIsOffline } from '../../../state/connection';

/** A query's rows, above a button that adds one. Other props go to the list. */
const ListScreen = ({ title, query, addLabel, onAdd, ...listProps }) => {
  const isOffline = useIsOffline();

  return (
    <Screen
      title={title}
      scrolls={false}
      footer={
        onAdd && <Button icon="plus" label={addLabel} disabled={isOffline} onPress={onAdd} />
      }>
      <Loaded queries={[query]}>{(items) => <LongList items={items} {...listProps} />}</Loaded>
    </Screen>
  );
};

export default ListScreen;
