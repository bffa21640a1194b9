import Profiles from "../components/ProfilesScreen/Profiles";

export default function ProfilesScreen({ route }) {
  return <Profiles startsAdding={route.params?.startsAdding} />;
}
