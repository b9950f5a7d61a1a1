import Providers from './src/app/Providers';
import RootStack from './src/navigation/RootStack';

export default function App() {
  return (
    <Providers>
      <RootStack />
    </Providers>
  );
}
