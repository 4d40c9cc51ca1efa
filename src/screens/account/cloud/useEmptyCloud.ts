import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../../hooks/useAccount';
import { useCore, useOnline } from '../../../hooks/useCore';
import { cloudListKey } from '../../../store/cloudState';
import { isCloudEmpty } from '../../../usecases/cloud/calls';

/** Whether the server has said that this account holds no backup. */
export function useEmptyCloud() {
  const core = useCore();
  const uid = useAccount()?.uid;
  const { data, isLoading } = useQuery({
    // Under the list's key, so that each upload and delete refreshes it.
    queryKey: [...cloudListKey(uid), 'isEmpty'],
    queryFn: () => isCloudEmpty(core),
    enabled: useOnline() && uid !== undefined,
    retry: false,
  });
  return { isEmpty: data === true, isLoading };
}
