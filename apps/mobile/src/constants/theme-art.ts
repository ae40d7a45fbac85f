import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Banana from 'lucide-react-native/icons/banana';
import Bone from 'lucide-react-native/icons/bone';
import Castle from 'lucide-react-native/icons/castle';
import Cat from 'lucide-react-native/icons/cat';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Dog from 'lucide-react-native/icons/dog';
import Flower2 from 'lucide-react-native/icons/flower-2';
import HatGlasses from 'lucide-react-native/icons/hat-glasses';
import Landmark from 'lucide-react-native/icons/landmark';
import Rocket from 'lucide-react-native/icons/rocket';
import Zap from 'lucide-react-native/icons/zap';
import type { ImageRequireSource } from 'react-native';

import type { Theme } from './themes';

interface ThemeArt {
  icon: LucideIcon;
  sample: ImageRequireSource;
  celebration: ImageRequireSource;
  avatar: ImageRequireSource;
}

// Metro resolves only literal require() paths.
const ART_BY_THEME_ID: Record<string, ThemeArt> = {
  'tiny-cats': {
    icon: Cat,
    sample: require('@assets/themes/tiny-cats/sample.webp'),
    celebration: require('@assets/themes/tiny-cats/celebration.webp'),
    avatar: require('@assets/themes/tiny-cats/avatar.webp'),
  },
  anime: {
    icon: Flower2,
    sample: require('@assets/themes/anime/sample.webp'),
    celebration: require('@assets/themes/anime/celebration.webp'),
    avatar: require('@assets/themes/anime/avatar.webp'),
  },
  pirates: {
    icon: Anchor,
    sample: require('@assets/themes/pirates/sample.webp'),
    celebration: require('@assets/themes/pirates/celebration.webp'),
    avatar: require('@assets/themes/pirates/avatar.webp'),
  },
  space: {
    icon: Rocket,
    sample: require('@assets/themes/space/sample.webp'),
    celebration: require('@assets/themes/space/celebration.webp'),
    avatar: require('@assets/themes/space/avatar.webp'),
  },
  'tiny-dogs': {
    icon: Dog,
    sample: require('@assets/themes/tiny-dogs/sample.webp'),
    celebration: require('@assets/themes/tiny-dogs/celebration.webp'),
    avatar: require('@assets/themes/tiny-dogs/avatar.webp'),
  },
  bananas: {
    icon: Banana,
    sample: require('@assets/themes/bananas/sample.webp'),
    celebration: require('@assets/themes/bananas/celebration.webp'),
    avatar: require('@assets/themes/bananas/avatar.webp'),
  },
  'famous-people': {
    icon: Landmark,
    sample: require('@assets/themes/famous-people/sample.webp'),
    celebration: require('@assets/themes/famous-people/celebration.webp'),
    avatar: require('@assets/themes/famous-people/avatar.webp'),
  },
  medieval: {
    icon: Castle,
    sample: require('@assets/themes/medieval/sample.webp'),
    celebration: require('@assets/themes/medieval/celebration.webp'),
    avatar: require('@assets/themes/medieval/avatar.webp'),
  },
  cooking: {
    icon: ChefHat,
    sample: require('@assets/themes/cooking/sample.webp'),
    celebration: require('@assets/themes/cooking/celebration.webp'),
    avatar: require('@assets/themes/cooking/avatar.webp'),
  },
  superheroes: {
    icon: Zap,
    sample: require('@assets/themes/superheroes/sample.webp'),
    celebration: require('@assets/themes/superheroes/celebration.webp'),
    avatar: require('@assets/themes/superheroes/avatar.webp'),
  },
  detective: {
    icon: HatGlasses,
    sample: require('@assets/themes/detective/sample.webp'),
    celebration: require('@assets/themes/detective/celebration.webp'),
    avatar: require('@assets/themes/detective/avatar.webp'),
  },
  dinosaurs: {
    icon: Bone,
    sample: require('@assets/themes/dinosaurs/sample.webp'),
    celebration: require('@assets/themes/dinosaurs/celebration.webp'),
    avatar: require('@assets/themes/dinosaurs/avatar.webp'),
  },
};

export function getThemeArt(theme: Theme): ThemeArt {
  const art = ART_BY_THEME_ID[theme.id];
  if (!art) throw new Error(`ART_BY_THEME_ID has no entry for themeId=${theme.id}`);
  return art;
}
