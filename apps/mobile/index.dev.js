import '../../dev/mobile/main';
