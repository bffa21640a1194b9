import { useStored } from "../../hooks/shared/useStored";
import StorageNotice from "./StorageNotice";

export default function StorageNotices() {
  return useStored().faults.map((fault) => <StorageNotice key={fault.id} fault={fault} />);
}
