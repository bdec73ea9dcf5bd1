@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html,
  body {
    overscroll-behavior: none;
  }
}
