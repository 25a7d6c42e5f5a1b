@import '../../apps/mobile/src/global.css';
@source '../../apps/mobile/src';
