import '@benchmark/mobile/dev/preview';
