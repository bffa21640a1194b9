import { useCallback, useEffect, useState } from "react";
import { useApp } from "../../context/AppContext";

/** What the system allows, read again whenever the user comes back to the app. */
export function usePermissions() {
  const { device } = useApp();
  const [allowed, setAllowed] = useState({
    exactAlarms: true,
    notifications: true,
    runningUnopened: true,
  });

  const check = useCallback(
    () =>
      device.notices.areAllowed().then((notifications) => {
        setAllowed({
          notifications,
          exactAlarms: device.system.allowsExactAlarms(),
          runningUnopened: !device.system.mayHibernate(),
        });
      }),
    [device],
  );

  useEffect(() => {
    check();
    return device.lifecycle.onReturn(check);
  }, [check, device]);

  return allowed;
}
