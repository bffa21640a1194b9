import CrashLog from "../components/CrashLogScreen/CrashLog";

export default function CrashLogScreen() {
  return <CrashLog />;
}
