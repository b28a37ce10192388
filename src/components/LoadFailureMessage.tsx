import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { showToast } from './toast';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { refreshApp } from '../store/commandThunks';
import type { AppThunk } from '../store/createStore';
import { selectLoadStatus } from '../store/selectors';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { StatusMessage } from './StatusMessage';

const FAILURE_TEXTS = {
  unreadable: {
    title: "Couldn't open your to-dos",
    message: 'Nothing was changed, and your reminders are still set.',
  },
  newerVersion: {
    title: 'Update Jotbell',
    message:
      'Your to-dos were saved by a newer version. They are safe, and will open after the update.',
  },
};

const retryLoad: AppThunk = async (dispatch, getState) => {
  await dispatch(refreshApp());
  if (selectLoadStatus(getState()) !== 'loaded') {
    showToast({
      title: "That didn't work",
      detail: 'Restarting your phone may help.',
      isError: true,
    });
  }
};

/** Renders nothing unless loading failed. */
export function LoadFailureMessage() {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);
  if (loadStatus === 'loading' || loadStatus === 'loaded') {
    return null;
  }
  return (
    <StatusMessage
      illustration={<IconTile icon={CircleAlert} tone="danger" isLarge />}
      {...FAILURE_TEXTS[loadStatus]}
    >
      {loadStatus === 'unreadable' && (
        <Button label="Retry" onPress={() => void dispatch(retryLoad)} />
      )}
    </StatusMessage>
  );
}
