from django.urls import path

from onefold.accounts import auth_views, two_step_views, views

urlpatterns = [
    path("auth/options", auth_views.SignInOptionsView.as_view()),
    path("auth/magic", auth_views.MagicLinkView.as_view()),
    path("auth/magic/verify", auth_views.MagicLinkVerifyView.as_view()),
    path("auth/google", auth_views.GoogleSignInView.as_view()),
    path("auth/reauthentication", auth_views.ReauthenticationView.as_view()),
    path("auth/reauthentication/verify", auth_views.ReauthenticationVerifyView.as_view()),
    path("auth/renew", auth_views.RenewView.as_view()),
    path("auth/logout", auth_views.LogoutView.as_view()),
    path("sign-in", auth_views.render_sign_in_page),
    path("me", views.MeView.as_view()),
    path("me/memberships", views.MembershipsView.as_view()),
    path("me/devices", views.DevicesView.as_view()),
    path("me/devices/<uuid:id>", views.DeviceView.as_view()),
    path("me/two-step", two_step_views.TwoStepView.as_view()),
    path("me/two-step/authenticator", two_step_views.AuthenticatorView.as_view()),
    path("me/two-step/recovery-codes", two_step_views.RecoveryCodesView.as_view()),
]
