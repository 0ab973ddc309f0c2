export { AchievementsScreen as default } from '../features/medals/achievements-screen';
