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

export type CutoutPose = 'guideExplaining' | 'learnerThinking' | 'learnerCheering';

interface ThemeArt extends Record<CutoutPose, ImageRequireSource> {
  icon: LucideIcon;
  sample: ImageRequireSource;
  celebration: ImageRequireSource;
  guideAvatar: ImageRequireSource;
  learnerAvatar: ImageRequireSource;
}

export type ThemeImageName = Exclude<keyof ThemeArt, 'icon'>;

// Metro resolves only literal require() paths.
const ART_BY_THEME_ID: Record<string, ThemeArt> = {
  'tiny-cats': {
    icon: Cat,
    sample: require('@assets/themes/tiny-cats/sample.webp'),
    celebration: require('@assets/themes/tiny-cats/celebration.webp'),
    guideAvatar: require('@assets/themes/tiny-cats/avatar.webp'),
    learnerAvatar: require('@assets/themes/tiny-cats/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/tiny-cats/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/tiny-cats/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/tiny-cats/learner-cheering.webp'),
  },
  anime: {
    icon: Flower2,
    sample: require('@assets/themes/anime/sample.webp'),
    celebration: require('@assets/themes/anime/celebration.webp'),
    guideAvatar: require('@assets/themes/anime/avatar.webp'),
    learnerAvatar: require('@assets/themes/anime/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/anime/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/anime/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/anime/learner-cheering.webp'),
  },
  pirates: {
    icon: Anchor,
    sample: require('@assets/themes/pirates/sample.webp'),
    celebration: require('@assets/themes/pirates/celebration.webp'),
    guideAvatar: require('@assets/themes/pirates/avatar.webp'),
    learnerAvatar: require('@assets/themes/pirates/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/pirates/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/pirates/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/pirates/learner-cheering.webp'),
  },
  space: {
    icon: Rocket,
    sample: require('@assets/themes/space/sample.webp'),
    celebration: require('@assets/themes/space/celebration.webp'),
    guideAvatar: require('@assets/themes/space/avatar.webp'),
    learnerAvatar: require('@assets/themes/space/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/space/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/space/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/space/learner-cheering.webp'),
  },
  'tiny-dogs': {
    icon: Dog,
    sample: require('@assets/themes/tiny-dogs/sample.webp'),
    celebration: require('@assets/themes/tiny-dogs/celebration.webp'),
    guideAvatar: require('@assets/themes/tiny-dogs/avatar.webp'),
    learnerAvatar: require('@assets/themes/tiny-dogs/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/tiny-dogs/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/tiny-dogs/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/tiny-dogs/learner-cheering.webp'),
  },
  bananas: {
    icon: Banana,
    sample: require('@assets/themes/bananas/sample.webp'),
    celebration: require('@assets/themes/bananas/celebration.webp'),
    guideAvatar: require('@assets/themes/bananas/avatar.webp'),
    learnerAvatar: require('@assets/themes/bananas/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/bananas/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/bananas/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/bananas/learner-cheering.webp'),
  },
  'famous-people': {
    icon: Landmark,
    sample: require('@assets/themes/famous-people/sample.webp'),
    celebration: require('@assets/themes/famous-people/celebration.webp'),
    guideAvatar: require('@assets/themes/famous-people/avatar.webp'),
    learnerAvatar: require('@assets/themes/famous-people/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/famous-people/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/famous-people/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/famous-people/learner-cheering.webp'),
  },
  medieval: {
    icon: Castle,
    sample: require('@assets/themes/medieval/sample.webp'),
    celebration: require('@assets/themes/medieval/celebration.webp'),
    guideAvatar: require('@assets/themes/medieval/avatar.webp'),
    learnerAvatar: require('@assets/themes/medieval/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/medieval/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/medieval/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/medieval/learner-cheering.webp'),
  },
  cooking: {
    icon: ChefHat,
    sample: require('@assets/themes/cooking/sample.webp'),
    celebration: require('@assets/themes/cooking/celebration.webp'),
    guideAvatar: require('@assets/themes/cooking/avatar.webp'),
    learnerAvatar: require('@assets/themes/cooking/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/cooking/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/cooking/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/cooking/learner-cheering.webp'),
  },
  superheroes: {
    icon: Zap,
    sample: require('@assets/themes/superheroes/sample.webp'),
    celebration: require('@assets/themes/superheroes/celebration.webp'),
    guideAvatar: require('@assets/themes/superheroes/avatar.webp'),
    learnerAvatar: require('@assets/themes/superheroes/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/superheroes/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/superheroes/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/superheroes/learner-cheering.webp'),
  },
  detective: {
    icon: HatGlasses,
    sample: require('@assets/themes/detective/sample.webp'),
    celebration: require('@assets/themes/detective/celebration.webp'),
    guideAvatar: require('@assets/themes/detective/avatar.webp'),
    learnerAvatar: require('@assets/themes/detective/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/detective/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/detective/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/detective/learner-cheering.webp'),
  },
  dinosaurs: {
    icon: Bone,
    sample: require('@assets/themes/dinosaurs/sample.webp'),
    celebration: require('@assets/themes/dinosaurs/celebration.webp'),
    guideAvatar: require('@assets/themes/dinosaurs/avatar.webp'),
    learnerAvatar: require('@assets/themes/dinosaurs/learner-avatar.webp'),
    guideExplaining: require('@assets/themes/dinosaurs/guide-explaining.webp'),
    learnerThinking: require('@assets/themes/dinosaurs/learner-thinking.webp'),
    learnerCheering: require('@assets/themes/dinosaurs/learner-cheering.webp'),
  },
};

export function getThemeArt(theme: Theme): ThemeArt {
  const art = ART_BY_THEME_ID[theme.id];
  if (!art) throw new Error(`ART_BY_THEME_ID has no entry for themeId=${theme.id}`);
  return art;
}
