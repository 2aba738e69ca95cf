@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url(/src/assets/fonts/PlusJakartaSans-Medium.ttf);
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url(/src/assets/fonts/PlusJakartaSans-SemiBold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url(/src/assets/fonts/PlusJakartaSans-Bold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url(/src/assets/fonts/PlusJakartaSans-ExtraBold.ttf);
}
@font-face {
  font-family: Ionicons;
  src: url(/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf);
}
