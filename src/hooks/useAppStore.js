import {useEffect, useState} from 'react';
import {startMonitoring} from '../redux/monitoring';
import {createAppStore} from '../redux/store';

/** Opens Realm and runs a store on it. A failure deletes nothing. */
export const useAppStore = services => {
  const [store, setStore] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    let isMounted = true;
    services
      .openRealm()
      .then(realm => isMounted && setStore(createAppStore(services, realm)))
      .catch(() => isMounted && setHasFailed(true));
    return () => {
      isMounted = false;
    };
  }, [services, hasFailed]);

  useEffect(() => (store ? startMonitoring(store) : undefined), [store]);

  return {store, hasFailed, retryOpen: () => setHasFailed(false)};
};
