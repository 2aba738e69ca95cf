from kyytitori.models.users import Language
from kyytitori.schemas.common import ApiModel
from kyytitori.schemas.typed_input import Code, Email
from kyytitori.schemas.users import Me


class RequestCodeBody(ApiModel):
    email: Email
    language: Language = Language.FI


class VerifyCodeBody(ApiModel):
    email: Email
    code: Code
    language: Language = Language.FI


class SignInResult(ApiModel):
    token: str
    user: Me


class OperatorSignInResult(ApiModel):
    token: str
    email: str
