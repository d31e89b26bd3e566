import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { reportError } from '../../utils/telemetry';

type SessionStatus = 'starting' | 'ready' | 'failed';

interface PrivateSession {
  /** A web view may be mounted only while this is `ready`. */
  status: SessionStatus;
  restart: () => void;
}

/** Hides the window from screenshots while mounted, and clears browsing data at both ends. */
export function usePrivateSession(): PrivateSession {
  const services = useServices();
  const [status, setStatus] = useState<SessionStatus>('starting');
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    services.searchWindow.setSecure(true);
    services.privateBrowsing.beginSession().then(
      () => setStatus('ready'),
      error => {
        reportError(services, error);
        setStatus('failed');
      },
    );
    return () => {
      services.searchWindow.setSecure(false);
      // After a failure, the next session or start-up clears the data.
      services.privateBrowsing
        .endSession()
        .catch(error => reportError(services, error));
    };
  }, [services, attemptCount]);

  return {
    status,
    restart() {
      setStatus('starting');
      setAttemptCount(attemptCount + 1);
    },
  };
}
