@import "tailwindcss";
@import "uniwind";

@theme {
  /* Android treats each weight of a bundled font as its own family. */
  --font-regular: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-bold: "Inter_700Bold";
  --font-weight-*: initial;

  --radius-card: 18px;
  --radius-sheet: 28px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f3f3f6;
      --color-card: #ffffff;
      --color-raised: #ffffff;
      --color-fill: #e8e8ed;
      --color-border: #dedee3;
      --color-foreground: #131316;
      --color-muted: #62626b;
      --color-sheet: #f3f3f6;
      --color-primary: #c2410c;
      --color-on-primary: #ffffff;
      --color-primary-tint: #fff1e8;
      --color-info: #1d5fd0;
      --color-info-tint: #e7f0fe;
      --color-success: #14753a;
      --color-success-tint: #e3f5e9;
      --color-warning: #8a5a00;
      --color-warning-tint: #fdf1d3;
      --color-danger: #c4221a;
      --color-danger-tint: #fde9e7;
    }

    @variant dark {
      --color-background: #000000;
      --color-card: #1c1c1e;
      --color-raised: #55555a;
      --color-fill: #2c2c2e;
      --color-border: #38383b;
      --color-foreground: #ffffff;
      --color-muted: #a0a0a8;
      --color-sheet: #0f0f11;
      --color-primary: #ff8a3d;
      --color-on-primary: #1a0d03;
      --color-primary-tint: #3a2415;
      --color-info: #6fb0ff;
      --color-info-tint: #152740;
      --color-success: #4cd47c;
      --color-success-tint: #14301e;
      --color-warning: #f5c04a;
      --color-warning-tint: #372c10;
      --color-danger: #ff7a70;
      --color-danger-tint: #3c1917;
    }
  }
}
