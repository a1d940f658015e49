<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Connect a channel · Deskbell</title>
    <style>
      :root { color-scheme: light dark; --background: #f3f4f6; --surface: #fff; --text: #111827; --secondary: #4b5563; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0b1018; --surface: #161c28; --text: #f3f4f6; --secondary: #bac2d0; }
      }
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
      main { box-sizing: border-box; width: min(100% - 32px, 400px); padding: 32px 24px 24px; border-radius: 20px; background: var(--surface); text-align: center; }
      h1 { margin: 16px 0 8px; font-size: 24px; line-height: 1.25; }
      p { margin: 0 0 24px; color: var(--secondary); }
      .button { display: block; box-sizing: border-box; width: 100%; padding: 14px; border: 0; border-radius: 999px; background: #2563eb; color: #fff; font: inherit; font-weight: 600; text-decoration: none; }
      .button:disabled { opacity: 0.5; }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" role="img" aria-label="Deskbell">
        <rect width="64" height="64" rx="16" fill="#2563eb" />
        <path d="M15 41a17 17 0 0 1 15-16.9V21h-4v-4h12v4h-4v3.1A17 17 0 0 1 49 41ZM12 44h40v4H12Z" fill="#fff" />
      </svg>
      {% if step == "start" %}
      <h1>Connect {{ platform }}</h1>
      <p id="description">Sign in with Meta and choose the account that your customers write to. Deskbell never sees your password.</p>
      {% if options.login_url %}
      <a class="button" href="{{ options.login_url }}">Continue with {{ "Instagram" if platform == "Instagram" else "Facebook" }}</a>
      {% else %}
      <button class="button" id="sign-in" disabled data-app-id="{{ options.app_id }}" data-config-id="{{ options.config_id }}" data-login-origin="{{ options.login_origin }}" data-version="{{ options.version }}" data-feature-type="{{ 'whatsapp_business_app_onboarding' if options.keeps_business_app else '' }}">Continue with Facebook</button>
      <script>
        const button = document.getElementById('sign-in');
        const { appId, configId, version, featureType, loginOrigin } = button.dataset;
        const result = new URLSearchParams(location.search);

        // The code and the account id arrive separately, in either order.
        function recordResult(name, value) {
          result.set(name, value);
          if (result.has('code') && result.has('waba_id')) location.replace(`callback?${result}`);
        }

        function showLoadError() {
          document.getElementById('description').textContent = 'Meta’s sign-in didn’t load. Check your connection, turn off any content blocker and reload this page.';
        }

        addEventListener('message', ({ origin, data }) => {
          const isTrusted = /^https:\/\/[\w.]+\.facebook\.com$/.test(origin) || origin === loginOrigin;
          if (!isTrusted || !String(data).includes('WA_EMBEDDED_SIGNUP')) return;
          const details = JSON.parse(data).data ?? {};
          const accountId = details.waba_id ?? details.messaging_account_ids?.[0];
          if (accountId) recordResult('waba_id', accountId);
        });

        window.fbAsyncInit = () => {
          FB.init({ appId, version });
          button.disabled = false;
        };

        button.addEventListener('click', () =>
          FB.login(({ authResponse }) => authResponse && recordResult('code', authResponse.code), {
            config_id: configId,
            response_type: 'code',
            override_default_response_type: true,
            extras: { setup: {}, featureType },
          }),
        );
      </script>
      <script async src="{{ options.sdk_url }}" onerror="showLoadError()"></script>
      {% endif %}
      {% elif step == "granted" %}
      <h1>You’re signed in</h1>
      <p>Go back to Deskbell to finish connecting {{ platform }}.</p>
      <a class="button" href="deskbell://channel-authorizations/{{ authorization_id }}">Return to Deskbell</a>
      {% else %}
      <h1>{{ "This link has expired" if step == "expired" else platform ~ " wasn’t connected" }}</h1>
      <p>{% if step == "failed" %}The sign-in was cancelled, or no account was chosen. {% endif %}Go back to Deskbell and start again.</p>
      <a class="button" href="deskbell://channels">Return to Deskbell</a>
      {% endif %}
    </main>
  </body>
</html>
