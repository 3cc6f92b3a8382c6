export { GpScorecard as default } from '@/components/oversight/scorecard/GpScorecard';
